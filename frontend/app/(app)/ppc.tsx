export { PpcCalculator as default } from '../../src/components/calculators/PpcCalculator';
