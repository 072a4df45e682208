export { AccountLayout as default } from '../../features/navigation/account-layout';

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
