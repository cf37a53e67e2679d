import { listStandInVillages } from '../dev/samples/standInVillages';

// `npm run generate:samples --prefix server` writes this output to the stand-in's data file.
console.log(JSON.stringify(listStandInVillages(Date.now())));
