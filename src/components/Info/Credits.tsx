import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { noticeShown } from '../../store/noticeSlice';
import { colors } from '../../theme/colors';
import { Icon } from '../Common/Icon';
import { ListCard } from '../Common/ListCard';
import { ListRow } from '../Common/ListRow';

const CREDITS = [
  {
    title: 'Game figures',
    text: 'From clashy.py, © 2025 ClashKingInc, MIT License, with our own corrections.',
    url: 'https://github.com/ClashKingInc/clashy.py',
  },
  {
    title: 'Item and crest glyphs',
    text: 'By Lorc, Delapouite and the other artists of game-icons.net, CC BY 3.0. Recolored.',
    url: 'https://game-icons.net/about.html',
  },
  {
    title: 'Interface icons',
    text: 'Material Design Icons by Pictogrammers, Apache License 2.0.',
    url: 'https://pictogrammers.com/library/mdi/',
  },
  {
    title: 'Fonts',
    text: 'Lilita One by Juan Montoreano and Rubik by the Rubik Project Authors, SIL Open Font License 1.1.',
    url: 'https://openfontlicense.org',
  },
];

export function Credits(): ReactElement {
  const dispatch = useAppDispatch();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() =>
      dispatch(noticeShown({ message: `No browser could open ${url}`, isError: true })),
    );
  }

  return (
    <ListCard>
      {CREDITS.map(({ title, text, url }) => (
        <ListRow
          key={url}
          title={title}
          subtitle={text}
          hasChevron={false}
          trailing={<Icon name="open-in-new" size={18} color={colors.mutedText} />}
          onPress={() => openLink(url)}
        />
      ))}
    </ListCard>
  );
}
