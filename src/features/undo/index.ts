export { default as ActionUndoBar } from './components/ActionUndoBar';
