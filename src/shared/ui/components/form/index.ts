export { Checkbox } from './Checkbox';
export { Chip, ChipRow, Choice } from './Chips';
export { DateField } from './DateField';
export { FieldFrame, FieldPair } from './FieldFrame';
export type { FieldHandle } from './InputField';
export { FigureField, NoteField, TextField } from './TextField';
