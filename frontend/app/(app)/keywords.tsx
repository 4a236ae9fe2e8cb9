export { KeywordTool as default } from '../../src/components/keywords/KeywordTool';
