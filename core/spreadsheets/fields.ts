import { NUTRIENT_FIELDS, type NutrientField } from '../kitchen/nutrients';

/** Each field's names besides its translations: space-separated `normalizeHeader` values, best match first. */
const SYNONYMS = {
  date: 'datetime transactiondate purchasedate paymentdate expensedate visitdate datepaid paidon timestamp day when 交易时间 记录时间 datum fecha data',
  time: 'timeofday uhrzeit zeit hora heure',
  timeZone: 'zone tz',
  pet: 'pets petname animal cat dog 宠物名 宠物名称 tier haustier mascota name 名字',
  author: '',
  note: 'notes text description details comment comments memo remarks item 说明 内容 notiz beschreibung nota',
  unit: 'units einheit unidad unite',

  amount:
    'total cost totalcost amountpaid spent paid sum price 支出 花费 费用 价格 betrag preis importe montant',
  currency: '币种 wahrung moneda devise',
  category: 'expensetype type 类别 类型 kategorie categoria categorie',

  weight: 'bodyweight kg lb lbs grams 重量 gewicht peso poids',
  length: 'length 身长',
  width: 'width',
  shoulder: 'shoulder height',

  recordType: 'recordtype event category 记录类型 类别 typ tipo',
  value: 'reading result systolic 读数 收缩压 wert valor valeur',
  diastolic: '',
  excretionKind: '',
  consistency: '',
  color: 'color',

  species: '物种',
  breed: '',
  sex: 'gender',
  birthDate: 'dateofbirth birthday born dob 生日',
  isBirthDateEstimated: '',
  neutered: 'spayed spayedneutered desexed 绝育 是否绝育',
  neuterDate: 'neuterdate',
  chipNo: 'chip chipno microchip microchipnumber 芯片',
  status: 'health',
  deathDate: 'deathdate died',
  dailyFeedG: '',
  allergies: 'allergy 过敏',
  vetContact: 'vet 兽医',

  food: 'meal 粮食',
  fedGrams: 'amountfed portion grams 食量',

  medicine: 'medication drug 药名 药物',
  dose: 'dosage 用量',
  times: '',
  minGapHours: 'minimumgap mingap 最短间隔',
  supply: 'supply',
  instructions: 'directions 用法',

  reminder: 'task todo 事项',
  startDate: 'startdate start from 开始',
  repeat: 'repeats frequency howoften 频率',
  interval: 'every',
  endDate: 'enddate end until 结束',
  pastSchedules: '',

  title: 'medicine medication drug 药品 药名 药物',
  taskType: '',
  outcome: 'given done',
  dueAt: 'dueat scheduled',
  taskName: '',

  item: 'product 用品',
  itemCategory: 'type 类别 类型',
  quantity: 'qty count',
  openedAt: 'openedon dateopened',
  expiresAt: 'expiry expirydate expirationdate bestbefore useby 有效期 有效期至 过期日期',
  useWithinDays: 'usewithin 开封后保质期',
  remindDaysBefore: 'remindbefore 提前提醒',

  ingredient: 'ingredients 原料 材料',
  group: 'group foodgroup',
  price: 'priceper price unitprice costper 单价 价格',
  stock: 'instock',
  bonePercent: 'bone',
  isMeasuredBoneless: '',
  archived: '',
  foodKey: '',
  tabooKey: '',
  kcalPer100g: 'calories kcal 能量',
  carbPer100g: 'carbs carbohydrates 碳水',

  recipe: 'recipename 配方',
  lineGrams: 'grams weight quantity 重量 数量',
  recipeKind: 'type',
  servings: 'days 天数',
  dietSpecies: 'species',
  lifeStage: '',
  isOnShoppingList: '',
  meatTarget: '',
  boneTarget: '',
  liverTarget: '',
  organsTarget: '',
  batchNumber: '',
};

export type ColumnField = keyof typeof SYNONYMS | NutrientField;
export type ColumnIndexes = Partial<Record<ColumnField, number>>;
export type ColumnSynonyms = Partial<Record<ColumnField, string>>;

export const FIELD_SYNONYMS: ColumnSynonyms = SYNONYMS;

export const DATE_FIELDS: readonly ColumnField[] = [
  'date',
  'birthDate',
  'neuterDate',
  'deathDate',
  'startDate',
  'endDate',
  'dueAt',
  'openedAt',
  'expiresAt',
];

export const LENGTH_FIELDS: readonly ColumnField[] = ['length', 'width', 'shoulder'];
export const GRAM_FIELDS: readonly ColumnField[] = ['dailyFeedG', 'fedGrams', 'stock', 'lineGrams'];
export const TARGET_FIELDS: readonly ColumnField[] = [
  'meatTarget',
  'boneTarget',
  'liverTarget',
  'organsTarget',
];

export const NUMBER_FIELDS: readonly ColumnField[] = [
  'amount',
  'weight',
  'value',
  'diastolic',
  'minGapHours',
  'supply',
  'interval',
  'quantity',
  'useWithinDays',
  'remindDaysBefore',
  'price',
  'bonePercent',
  'servings',
  ...LENGTH_FIELDS,
  ...GRAM_FIELDS,
  ...TARGET_FIELDS,
  ...NUTRIENT_FIELDS,
];

/** The fields that hold text that the user typed. */
export const TEXT_FIELDS: readonly ColumnField[] = [
  'pet',
  'author',
  'note',
  'unit',
  'category',
  'recordType',
  'breed',
  'chipNo',
  'allergies',
  'vetContact',
  'food',
  'medicine',
  'dose',
  'instructions',
  'reminder',
  'title',
  'taskName',
  'item',
  'itemCategory',
  'ingredient',
  'foodKey',
  'tabooKey',
  'recipe',
];
