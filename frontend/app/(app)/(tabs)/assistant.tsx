export { AssistantScreen as default } from '../../../src/components/assistant/AssistantScreen';
