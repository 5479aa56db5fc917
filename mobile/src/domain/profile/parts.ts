// One lazy module, because the bundler moves whatever two of them share into the web app's first load.
export { PasswordAgainSheet } from './PasswordAgainSheet';
export { RequiredTwoStep } from './RequiredTwoStep';
