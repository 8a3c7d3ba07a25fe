// Everything that Home does not need, as one chunk. With a chunk per screen, Expo would move the
// libraries that they share into a common chunk, which a browser loads before Home.
export { DisplayNameSheet } from './account/DisplayNameSheet';
export { PaywallView } from './account/PaywallView';
export { ProfileView } from './account/ProfileView';
export { SignInView } from './account/SignInView';
export { CompletionSheet } from './care/agenda/CompletionSheet';
export { OccurrenceSheet } from './care/agenda/OccurrenceSheet';
export { FeedLogSheet } from './care/feeding/FeedLogSheet';
export { ItemSheet } from './care/items/ItemSheet';
export { ItemsView } from './care/items/ItemsView';
export { DoseSheet } from './care/medicines/DoseSheet';
export { MedicineSheet } from './care/medicines/MedicineSheet';
export { MedicineView } from './care/medicines/MedicineView';
export { MedicinesView } from './care/medicines/MedicinesView';
export { NextDueSection } from './care/reminders/NextDueSection';
export { ReminderSheet } from './care/reminders/ReminderSheet';
export { RemindersView } from './care/reminders/RemindersView';
export { InviteQrSheet } from './care/sharing/InviteQrSheet';
export { JoinView } from './care/sharing/JoinView';
export { MemberSheet } from './care/sharing/MemberSheet';
export { MembersView } from './care/sharing/MembersView';
export { SharingSection } from './care/sharing/SharingSection';
export { CommunityProfileSection } from './community/CommunityProfileSection';
export { PostCardButton, PostPhotoButton } from './community/ShareButtons';
export {
  ConnectedBlockedUsersView,
  ConnectedCommunityView,
  ConnectedComposerSheet,
  ConnectedGuidelinesSheet,
  ConnectedPostMenuSheet,
  ConnectedQuestionView,
  ConnectedReportSheet,
} from './community/connectedComponents';
export { DrugScanView } from './drugs/DrugScanView';
export { BudgetSheet } from './expenses/BudgetSheet';
export { CurrencyRow } from './expenses/CurrencyRow';
export { CurrencySheet } from './expenses/CurrencySheet';
export { ExpenseDetailSheet } from './expenses/ExpenseDetailSheet';
export { ExpenseEntriesSheet } from './expenses/ExpenseEntriesSheet';
export { ExpenseSheet } from './expenses/ExpenseSheet';
export { ExpensesView, PetExpensesTab } from './expenses/ExpensesView';
export { StatisticsView } from './expenses/statistics/StatisticsView';
export { UnitsSection } from './health/UnitsSection';
export { CardDetailsSheet } from './health/cards/CardDetailsSheet';
export { CardsTab } from './health/cards/CardsTab';
export { VetReportSheet } from './health/report/VetReportSheet';
export { ShowChartButton } from './health/vitals/ShowChartButton';
export { TapCounterSheet } from './health/vitals/TapCounterSheet';
export { VetRangeSheet } from './health/vitals/VetRangeSheet';
export { VitalsView } from './health/vitals/VitalsView';
export { BreedWeightsView } from './health/weight/BreedWeightsView';
export { LitterSheet } from './health/weight/LitterSheet';
export { LitterView } from './health/weight/LitterView';
export { MeasurementSheet } from './health/weight/MeasurementSheet';
export { WeightTab } from './health/weight/WeightTab';
export { KitchenView } from './kitchen/KitchenView';
export { CalculatorView } from './kitchen/calculator/CalculatorView';
export { FoodPickerView } from './kitchen/ingredients/FoodPickerView';
export { IngredientSheet } from './kitchen/ingredients/IngredientSheet';
export { PantryView } from './kitchen/ingredients/PantryView';
export { RawTargetsSheet } from './kitchen/nutrition/RawTargetsSheet';
export { LineSheet } from './kitchen/recipes/LineSheet';
export { PlanSheet } from './kitchen/recipes/PlanSheet';
export { RecipeSheet } from './kitchen/recipes/RecipeSheet';
export { RecipeView } from './kitchen/recipes/RecipeView';
export { RecipesView } from './kitchen/recipes/RecipesView';
export { ScaleSheet } from './kitchen/recipes/ScaleSheet';
export { BatchSheet } from './kitchen/stock/BatchSheet';
export { BatchesView } from './kitchen/stock/BatchesView';
export { CookSheet } from './kitchen/stock/CookSheet';
export { PurchaseSheet } from './kitchen/stock/PurchaseSheet';
export { ShoppingView } from './kitchen/stock/ShoppingView';
export { TaboosView } from './kitchen/taboos/TaboosView';
export { PhotoViewer } from './media/PhotoViewer';
export { VideoViewer } from './media/VideoViewer';
export { ArchiveView } from './ownership/ArchiveView';
export { ChangeEmailSheet } from './ownership/ChangeEmailSheet';
export { ConfirmDeletionSheet } from './ownership/ConfirmDeletionSheet';
export { CreditsView } from './ownership/CreditsView';
export { DeleteAccountView } from './ownership/DeleteAccountView';
export { OwnershipSections } from './ownership/OwnershipSections';
export { PrivacyView } from './ownership/PrivacyView';
export { RecentlyDeletedView } from './ownership/RecentlyDeletedView';
export { PetDetailView } from './pets/PetDetailView';
export { PetSheet } from './pets/PetSheet';
export { ReorderPetsSheet } from './pets/ReorderPetsSheet';
export { RecordDetailSheet } from './records/RecordDetailSheet';
export { RecordSheet } from './records/RecordSheet';
export { RecordTypeSheet } from './records/RecordTypeSheet';
export { RecordTypesView } from './records/RecordTypesView';
export { PetRecordsTab, RecordsView } from './records/RecordsView';
export { ExportSheet } from './spreadsheets/ExportSheet';
export { ImportChoiceSheet } from './spreadsheets/ImportChoiceSheet';
export { ImportView } from './spreadsheets/ImportView';
export { SpreadsheetsSection } from './spreadsheets/SpreadsheetsSection';
export { RestoreNotices } from './sync/RestoreNotices';
export { SyncView } from './sync/SyncView';
