import type { ImageSourcePropType } from 'react-native';
import amberCover from '../../assets/village-amber.png';
import blueCover from '../../assets/village-blue.png';
import goldCover from '../../assets/village-gold.png';
import iceCover from '../../assets/village-ice.png';
import navyCover from '../../assets/village-navy.png';
import redCover from '../../assets/village-red.png';
import slateCover from '../../assets/village-slate.png';
import tealCover from '../../assets/village-teal.png';
import violetCover from '../../assets/village-violet.png';

export interface HallStyle {
  color: string;
  cover: ImageSourcePropType;
}

const HIGHEST_HALL_STYLE: HallStyle = { color: '#E0533D', cover: redCover };

const HALL_STYLES: (HallStyle & { maxTownHall: number })[] = [
  { maxTownHall: 8, color: '#D9822B', cover: amberCover },
  { maxTownHall: 11, color: '#66788C', cover: slateCover },
  { maxTownHall: 13, color: '#3B8FE0', cover: blueCover },
  { maxTownHall: 14, color: '#33BABA', cover: tealCover },
  { maxTownHall: 15, color: '#8467E8', cover: violetCover },
  { maxTownHall: 16, color: '#E0A92B', cover: goldCover },
  { maxTownHall: 17, color: '#4664B8', cover: navyCover },
  { maxTownHall: 18, color: '#3FA9D9', cover: iceCover },
];

export function getHallStyle(townHall: number): HallStyle {
  return HALL_STYLES.find(({ maxTownHall }) => townHall <= maxTownHall) ?? HIGHEST_HALL_STYLE;
}
