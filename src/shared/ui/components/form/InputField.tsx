import {
  type ComponentType,
  createContext,
  type ReactNode,
  type Ref,
  type RefObject,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  Pressable,
  TextInput,
  type TextInputProps,
  type View,
} from 'react-native';
import type { Decimal } from '../../../domain/exact';
import { format } from '../../../domain/format';
import type { Problem } from '../../../domain/reading';
import { KeepInViewContext } from '../../hooks/useFieldInView';
import { themedStyles, TOUCH_TARGET, TYPE, usePalette } from '../../theme';
import { type Glyph, Icon } from '../Icon';
import { Text } from '../Text';
import { Chip, ChipRow } from './Chips';
import { FieldFrame, useFieldStyles } from './FieldFrame';

export type InputComponent = ComponentType<
  TextInputProps & { ref?: Ref<TextInput> }
>;

/** A sheet rises with the keyboard only for its own kind of input. */
export const InputContext = createContext<InputComponent>(TextInput);

export interface FieldHandle {
  /** Focuses the field as if new: untouched, and with its text selected. */
  begin(): void;
  untouch(): void;
}

type Passed =
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'inputMode'
  | 'multiline'
  | 'placeholder'
  | 'selectTextOnFocus';

export interface FieldProps extends Pick<TextInputProps, Passed> {
  label: string;
  text: string;
  onChange(text: string): void;
  problem?: Problem;
  /** A unit, inside the box after the text. */
  suffix?: string;
  hint?: string;
  offers?: ReactNode;
  /** Takes the place of the label above, which becomes the placeholder. */
  icon?: Glyph;
  isLarge?: boolean;
  /** Where the keyboard's action key goes. It gives iOS's number pad one. */
  next?: RefObject<FieldHandle | null>;
  onSubmit?(): void;
  onBlur?(): void;
  ref?: Ref<FieldHandle>;
}

export function InputField({
  label,
  text,
  onChange,
  problem,
  suffix,
  hint,
  offers,
  icon,
  isLarge = false,
  next,
  onSubmit,
  onBlur,
  ref,
  ...passed
}: FieldProps) {
  const [styles, field, palette] = [
    useStyles(),
    useFieldStyles(),
    usePalette(),
  ];
  const Input = useContext(InputContext);
  const keepInView = useContext(KeepInViewContext);
  const frame = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  // Leaving a field that the app focused is not touching it.
  const focusedByApp = useRef(passed.autoFocus);

  function untouch() {
    setIsTouched(false);
    focusedByApp.current = true;
  }

  useImperativeHandle(ref, () => ({
    untouch,
    begin() {
      untouch();
      // Only the arrival of the focus selects the text and raises the keyboard.
      if (
        (text !== '' || !Keyboard.isVisible()) &&
        input.current?.isFocused()
      ) {
        input.current.blur();
      }
      input.current?.focus();
    },
  }));

  const shown =
    isTouched || text !== '' || problem?.isProvoked ? problem : undefined;
  // People tap Done just to put the keypad away, so a key that saves never says it.
  const actionKey = (next && 'next') ?? (onSubmit && 'go') ?? 'done';
  const submit = next ? () => next.current?.begin() : onSubmit;

  return (
    <FieldFrame
      ref={frame}
      label={icon ? null : label}
      message={shown?.message}
      hint={hint}
      offers={
        shown?.choices ? (
          <Readings choices={shown.choices} onChoose={onChange} />
        ) : (
          offers
        )
      }
      onLayout={() => isFocused && keepInView(frame.current)}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current?.focus()}
        style={[field.box, isFocused && field.focused, shown && field.invalid]}
      >
        {icon && <Icon glyph={icon} colour="secondary" />}
        <Input
          ref={input}
          aria-label={label}
          aria-invalid={shown !== undefined}
          accessibilityHint={shown?.message ?? suffix}
          value={text}
          placeholder={icon && label}
          placeholderTextColor={palette.secondary}
          enterKeyHint={passed.multiline ? 'enter' : actionKey}
          inputAccessoryViewButtonLabel={onSubmit && 'Save'}
          blurOnSubmit={submit ? false : undefined}
          onSubmitEditing={submit && (() => submit())}
          onChangeText={typed => {
            setIsTouched(true);
            onChange(typed);
          }}
          onFocus={() => {
            setIsFocused(true);
            keepInView(frame.current);
          }}
          onBlur={() => {
            setIsFocused(false);
            if (!focusedByApp.current) {
              setIsTouched(true);
            }
            focusedByApp.current = false;
            keepInView(null);
            onBlur?.();
          }}
          style={[
            styles.input,
            isLarge && styles.large,
            passed.multiline && styles.lines,
          ]}
          {...passed}
        />
        {suffix ? (
          <Text
            variant="small"
            colour="secondary"
            align="right"
            style={styles.suffix}
          >
            {suffix}
          </Text>
        ) : null}
      </Pressable>
    </FieldFrame>
  );
}

function Readings({
  choices,
  onChoose,
}: {
  choices: Decimal[];
  onChoose(text: string): void;
}) {
  return (
    <ChipRow>
      {choices.map(format.field).map(reading => (
        <Chip key={reading} label={reading} onPress={() => onChoose(reading)} />
      ))}
    </ChipRow>
  );
}

const useStyles = themedStyles(palette => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: TYPE.body.fontFamily,
    fontSize: 17,
    color: palette.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { fontFamily: TYPE.hero.fontFamily, fontSize: 28 },
  lines: { paddingVertical: 14, fontSize: 16, textAlignVertical: 'top' },
  suffix: { maxWidth: '50%' },
}));
