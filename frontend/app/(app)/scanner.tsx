export { Scanner as default } from '../../src/components/scanner/Scanner';
