import { memo } from 'react';
import { MAX_LENGTH } from '../../../domain/limits';
import { countCharacters } from '../../../domain/text';
import { useStableCallback } from '../../hooks/useStableCallback';
import { type FieldProps, InputField } from './InputField';

const MemoisedField = memo(InputField);

/** Forms make new handlers on each keystroke, which must not redraw every field. */
export function TextField({ onChange, onSubmit, ...rest }: FieldProps) {
  const change = useStableCallback(onChange);
  const submit = useStableCallback(() => onSubmit?.());
  return (
    <MemoisedField onChange={change} onSubmit={onSubmit && submit} {...rest} />
  );
}

export function FigureField(props: FieldProps) {
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}

export function NoteField(props: Omit<FieldProps, 'label'>) {
  const count = countCharacters(props.text);
  return (
    <TextField
      label="Note"
      multiline
      suffix={count > 0 ? `${count}/${MAX_LENGTH.note}` : undefined}
      {...props}
    />
  );
}
