import { breedNames } from './breedNames';

const vitalNotes = {
  'At rest.': '安静状态下。',
  'At rest; spans the two size rows below.': '安静状态下；涵盖大小两种体型。',
  'Serum, non-diabetic. Laboratories differ; many quote up to 120.':
    '血清值，非糖尿病宠物。各实验室标准不同，不少以 120 为上限。',
  'Serum, non-diabetic. Stress alone can lift a cat to 170 or more.':
    '血清值，非糖尿病宠物。仅应激就可使猫升至 170 或更高。',
  'Converted from mg/dL.': '由 mg/dL 换算。',
  'Rectal; 100-103.1 F. Other lists stop at 39.2 C.': '肛温，即 100–103.1 °F。另有资料以 39.2 °C 为上限。',
  'Rectal; 99.5-102.5 F.': '肛温，即 99.5–102.5 °F。',
  'Spans three lists that disagree: 120-170, 140-180 and 160-220.':
    '涵盖三份不一致的资料：120–170、140–180 和 160–220。',
  'Upper end includes borderline readings; 160-179 is high and 180 or more severely high.':
    '上限包含临界值；160–179 为偏高，180 及以上为严重偏高。',
  '90 or less is a severe lack of oxygen. Fur, pigment and movement give false lows.':
    '90 及以下为严重缺氧。毛发、色素和活动会使读数假性偏低。',
  'Asleep or calm. Slower is fine in a well pet; repeatedly over 30 needs a vet.':
    '睡着或平静时。健康宠物更慢也无妨；反复超过 30 需就医。',
};

/** Model-labelled translations of the text in the shipped catalogues, by English text. */
export const catalogTexts = { breedNames, vitalNotes };
