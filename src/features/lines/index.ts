export { LineMark } from './components/LineMark';
export { LineSheet } from './components/LineSheet';
export {
  describeCharge,
  describeExtras,
  describeRate,
  describeWorked,
} from './domain/describeLine';
export { type LineEditor, useLineEditor } from './hooks/useLineEditor';
