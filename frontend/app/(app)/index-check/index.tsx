export { IndexCheckForm as default } from '../../../src/components/text-tools/IndexCheckForm';
