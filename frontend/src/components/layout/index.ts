export { ListScreen } from './ListScreen';
export { Screen, ScreenFrame } from './Screen';
