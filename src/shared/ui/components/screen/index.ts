export { Header, PageHeader } from './Header';
export { Loaded, Waiting } from './Loaded';
export { Screen } from './Screen';
export { ScreenList, ScreenScroll } from './scrolling';
export { Sheet } from './Sheet';
