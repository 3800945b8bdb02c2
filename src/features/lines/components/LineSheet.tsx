import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { BASES_OF, CATEGORIES } from '../../../shared/domain/line';
import {
  Chip,
  ChipRow,
  Choice,
  type FieldHandle,
  FieldPair,
  FigureField,
  TextField,
} from '../../../shared/ui/components/form';
import { Sheet } from '../../../shared/ui/components/screen';
import { useStableCallback } from '../../../shared/ui/hooks/useStableCallback';
import {
  BASIS_LABELS,
  CATEGORY_LABELS,
  describeRate,
  rateSuffix,
} from '../domain/describeLine';
import { changeCategory } from '../domain/lineForm';
import type { LineEditor } from '../hooks/useLineEditor';
import { MoreOptions } from './MoreOptions';

interface Props {
  editor: LineEditor;
  title: string;
  subtitle?: string;
  /** A day's line also takes its own hours or the amount used. */
  isForDay?: boolean;
  status: ReactNode;
  buttons: ReactNode;
  onSubmit(): void;
}

/** The one resource form, for a crew's lines and for a day's. */
export function LineSheet({
  editor,
  isForDay = false,
  onSubmit,
  ...frame
}: Props) {
  const { form, bind, denomination, suggestions, lastRate } = editor;
  const { category, rateBasis } = form.values;
  const { description, quantity, rate, onOpened } = useOpeningFocus(editor);
  const isLumpSum = rateBasis === 'lump_sum_day';

  return (
    <Sheet
      {...frame}
      hasUnsavedText={form.isChanged}
      onOpened={onOpened}
      onClose={editor.close}
    >
      <Choice
        label="Category"
        options={CATEGORIES}
        labelOf={option => CATEGORY_LABELS[option]}
        value={category}
        onChange={chosen => form.update(changeCategory(form.values, chosen))}
      />
      <TextField
        ref={description}
        label="Description"
        next={isLumpSum ? rate : quantity}
        {...bind('description')}
        offers={
          suggestions.length > 0 && (
            <ChipRow>
              {suggestions.map(line => (
                <Chip
                  key={line.id}
                  label={`${line.description} · ${describeRate(line, denomination)}`}
                  onPress={() => editor.adopt(line)}
                />
              ))}
            </ChipRow>
          )
        }
      />
      <Choice
        label="Charged"
        options={BASES_OF[category]}
        labelOf={option => BASIS_LABELS[option]}
        value={rateBasis}
        onChange={chosen => form.update({ rateBasis: chosen })}
      />
      <FieldPair>
        {!isLumpSum && (
          <FigureField
            ref={quantity}
            label="Quantity"
            hint={
              rateBasis === 'per_unit'
                ? `used per ${denomination.unit}`
                : undefined
            }
            next={rate}
            {...bind('quantity')}
          />
        )}
        <FigureField
          ref={rate}
          label="Rate"
          suffix={rateSuffix(rateBasis, denomination)}
          onSubmit={onSubmit}
          {...bind('rate')}
        />
      </FieldPair>
      {lastRate && (
        <ChipRow>
          <Chip
            label={`Use last rate: ${describeRate(lastRate, denomination)}`}
            onPress={() => editor.adopt(lastRate)}
          />
        </ChipRow>
      )}
      {isForDay && rateBasis === 'per_hour' && (
        <FigureField
          label="Hours"
          suffix="h"
          placeholder="Same as the day"
          {...bind('hours')}
        />
      )}
      {isForDay && rateBasis === 'per_unit' && (
        <FigureField
          label="Amount used"
          placeholder="Quantity × production"
          {...bind('used')}
        />
      )}
      <MoreOptions key={editor.subject} editor={editor} />
    </Sheet>
  );
}

/** A new line starts at Description, and each placeholder at Quantity. */
function useOpeningFocus({ subject, isPlaceholder }: LineEditor) {
  const description = useRef<FieldHandle>(null);
  const quantity = useRef<FieldHandle>(null);
  const rate = useRef<FieldHandle>(null);
  const [firstSubject] = useState(subject);

  const begin = useStableCallback(() => {
    if (subject === undefined) {
      description.current?.begin();
    } else if (isPlaceholder) {
      (quantity.current ?? rate.current)?.begin();
      rate.current?.untouch();
    }
  });

  useLayoutEffect(() => {
    if (subject !== firstSubject) {
      begin();
    }
  }, [subject, firstSubject, begin]);

  // Focusing a field while it slides in would make the keyboard fight the sheet.
  const onOpened = () => TextInput.State.currentlyFocusedInput() || begin();
  return { description, quantity, rate, onOpened };
}
