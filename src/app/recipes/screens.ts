// One lazy chunk: the bundler moves what several chunks share, such as the parsers, to startup.
export { RecipeEditorScreen } from './editor/RecipeEditorScreen';
export { RecipeImportScreen } from './import/RecipeImportScreen';
export { RecipesScreen } from './list/RecipesScreen';
export { RecipeScreen } from './page/RecipeScreen';
