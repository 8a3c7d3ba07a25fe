import path from 'node:path';
import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import { LONG_NAMES } from './households';
import {
  chooseFile,
  pressButton,
  pressEntry,
  pressRow,
  selectOption,
  selectTab,
  submitText,
  waitForButton,
  type TourStep,
} from './steps';

/** How to reach a view. Its key is the registered name, with a suffix for a further state. */
export type TourView = [screenPath: string, ...steps: TourStep[]];

const CARDS_PATH = 'pets/:petId/cards';
const RECIPE_PATH = 'kitchen/recipes/:recipeId';
const GLUCOSE_PATH = `pets/:petId/vitals?typeId=${BUILT_IN_TYPE_IDS.bloodGlucose}`;

const chooseSpreadsheet = chooseFile(
  'spreadsheets.import.chooseFile',
  path.join(import.meta.dirname, '../fixtures/spreadsheets/expenses.csv'),
);

const openOtherMembersPostMenu: TourStep = ({ page, t }) =>
  page
    .getByRole('article')
    .filter({ hasText: LONG_NAMES.carer })
    .getByRole('button', { name: t('community.menu.title') })
    .first()
    .click();

export const SIGNED_OUT_VIEWS: Record<string, TourView> = {
  SignIn: [''],
  'SignIn-code': [
    '',
    submitText('signIn.email', 'alexandria.featherstonehaugh@pawmanac.test'),
    waitForButton('signIn.resend'),
  ],
};

/** The views that an account without pets can open. */
export const ACCOUNT_VIEWS: Record<string, TourView> = {
  Home: [''],
  pet: ['', pressButton('pets.add')],
  Expenses: ['expenses'],
  ExpenseStatistics: ['expenses/statistics'],
  Records: ['records'],
  RecordTypes: ['record-types'],
  recordType: ['record-types', pressButton('recordTypes.add')],
  Reminders: ['reminders'],
  Medicines: ['medicines'],
  Items: ['items'],
  item: ['items', pressButton('items.add')],
  Join: ['join'],
  Litter: ['litter'],
  BreedWeights: ['breed-weights'],
  DrugScan: ['scan'],
  'DrugScan-result': [
    'scan',
    submitText('drugs.entry.label', '54771-9660-1'),
    waitForButton('drugs.addItem'),
  ],
  'DrugScan-name': ['scan', selectTab('drugs.modes.name')],
  Kitchen: ['kitchen'],
  KitchenTaboos: ['kitchen/taboos'],
  KitchenCalculator: ['kitchen/calculator'],
  KitchenPantry: ['kitchen/ingredients'],
  KitchenFoods: ['kitchen/foods'],
  KitchenRecipes: ['kitchen/recipes'],
  recipe: ['kitchen/recipes', pressButton('kitchen.recipes.add')],
  KitchenShopping: ['kitchen/shopping'],
  KitchenBatches: ['kitchen/batches'],
  Community: ['community'],
  'Community-questions': ['community', selectTab('community.questions.title')],
  'Community-coupons': ['community', selectTab('community.coupons.title')],
  BlockedUsers: ['community/blocked'],
  Profile: ['profile'],
  displayName: ['profile', pressRow('profile.displayName')],
  currency: ['profile', pressRow('expenses.currency.title')],
  guidelines: ['profile', pressRow('community.guidelines.title')],
  changeEmail: ['profile', pressRow('changeEmail.title')],
  exportLists: ['profile', pressRow('spreadsheets.export.title')],
  Paywall: ['premium'],
  Sync: ['sync'],
  Import: ['import'],
  Archive: ['archive'],
  RecentlyDeleted: ['recently-deleted'],
  DeleteAccount: ['delete-account'],
  confirmAccountDeletion: [
    'delete-account',
    pressButton('deleteAccount.sendCode'),
    waitForButton('actions.close'),
  ],
  Privacy: ['privacy'],
  Credits: ['credits'],
};

/** The views that need a pet or a recipe, and those whose empty state differs once there is a pet. */
export const PET_VIEWS: Record<string, TourView> = {
  Home: ACCOUNT_VIEWS.Home,
  Expenses: ACCOUNT_VIEWS.Expenses,
  Records: ACCOUNT_VIEWS.Records,
  Reminders: ACCOUNT_VIEWS.Reminders,
  Medicines: ACCOUNT_VIEWS.Medicines,
  'Records-calendar': ['records', pressButton('records.showCalendar')],
  record: ['records', pressButton('records.add')],
  expense: ['expenses', pressButton('expenses.add')],
  'expense-errors': ['expenses', pressButton('expenses.add'), pressButton('actions.save')],
  budget: ['pets/:petId/expenses', pressButton('expenses.budget.set')],
  feedLog: ['', pressButton('feedLogs.quickAction')],
  measurement: ['', pressButton('measurements.title')],
  reminder: ['reminders', pressButton('reminders.add')],
  medicine: ['medicines', pressButton('medicines.add')],
  litter: ['litter', pressButton('litter.start')],
  PetDetail: ['pets/:petId'],
  'pet-edit': ['pets/:petId', pressButton('pets.edit')],
  PetRecords: ['pets/:petId', pressButton('records.showCalendar')],
  PetWeight: ['pets/:petId/weight'],
  PetExpenses: ['pets/:petId/expenses'],
  PetCards: [CARDS_PATH],
  'PetCards-signature': [CARDS_PATH, selectOption('petCards.kinds.signature')],
  'PetCards-certificate': [CARDS_PATH, selectOption('petCards.kinds.certificate')],
  'PetCards-lost': [CARDS_PATH, selectOption('petCards.kinds.lost')],
  'PetCards-sitter': [CARDS_PATH, selectOption('petCards.kinds.sitter')],
  cardDetails: [CARDS_PATH, selectOption('petCards.kinds.lost'), pressButton('petCards.details.edit')],
  vetReport: [CARDS_PATH, pressRow('vetReport.title')],
  Vitals: [GLUCOSE_PATH],
  tapCounter: [
    `pets/:petId/vitals?typeId=${BUILT_IN_TYPE_IDS.respiratoryRate}`,
    pressButton('vitals.counter.respiratoryRate.title'),
  ],
  vetRange: [`pets/:petId/vitals?typeId=${BUILT_IN_TYPE_IDS.bloodPressure}`, pressButton('vitals.range.set')],
  Members: ['pets/:petId/members'],
  KitchenRecipe: [RECIPE_PATH],
  recipeLine: ['kitchen/foods?recipeId=:recipeId', pressEntry(/kcal|千卡/)],
  'Import-review': ['import', chooseSpreadsheet],
  importChoice: ['import', chooseSpreadsheet, pressRow('spreadsheets.fields.date')],
};

/** The views that need an entry, another pet or another member. */
export const ENTRY_VIEWS: Record<string, TourView> = {
  reorderPets: ['', pressButton('pets.reorder')],
  recordDetail: ['records', pressEntry(LONG_NAMES.record)],
  photoViewer: ['records', pressButton('photos.open', { number: 1 })],
  videoViewer: ['records', pressButton('video.play')],
  expenseDetail: ['expenses', pressEntry(LONG_NAMES.expense)],
  expenseEntries: ['expenses/statistics', pressEntry(/%/)],
  occurrence: ['reminders', pressEntry(LONG_NAMES.reminder)],
  Medicine: ['medicines/:medicineId'],
  dose: ['medicines/:medicineId', pressButton('medicines.logExtraDose')],
  completion: ['medicines/:medicineId', pressRow('agenda.given')],
  member: ['pets/:petId/members', pressEntry(LONG_NAMES.carer)],
  'member-confirmation': [
    'pets/:petId/members',
    pressEntry(LONG_NAMES.carer),
    pressButton('sharing.removeCarer'),
  ],
  inviteQr: ['pets/:petId/members', pressButton('sharing.invite.showQr')],
  ingredient: [RECIPE_PATH, pressEntry(LONG_NAMES.ingredient)],
  'KitchenRecipe-nutrition': [RECIPE_PATH, selectTab('kitchen.recipes.tabs.nutrition')],
  purchase: ['kitchen/shopping', pressButton('kitchen.purchase.action', { name: LONG_NAMES.ingredient })],
  scaleRecipe: [RECIPE_PATH, pressButton('kitchen.recipes.scale')],
  planBatch: [RECIPE_PATH, pressButton('kitchen.plan.action')],
  rawTargets: [RECIPE_PATH, pressButton('kitchen.shares.editTargets')],
  cookBatch: [RECIPE_PATH, pressButton('kitchen.cook.action')],
  batch: ['kitchen/batches', pressEntry(LONG_NAMES.recipe)],
  Question: ['community/questions/:questionId'],
  composer: ['community', pressButton('community.composer.post.title')],
  postMenu: ['community', openOtherMembersPostMenu],
  postReport: ['community', openOtherMembersPostMenu, pressButton('community.report.title')],
};
