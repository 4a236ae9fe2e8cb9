export { PasteScreen as default } from '../../../src/components/checks/paste/PasteScreen';
