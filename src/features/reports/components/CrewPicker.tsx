import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { Store } from '../../../shared/application/ports/Store';
import { format } from '../../../shared/domain/format';
import { Button } from '../../../shared/ui/components/Button';
import { Dialog } from '../../../shared/ui/components/Dialog';
import { Checkbox, Chip } from '../../../shared/ui/components/form';
import { Row } from '../../../shared/ui/components/Row';
import { Section } from '../../../shared/ui/components/Section';
import { useQuery } from '../../../shared/ui/hooks/useQuery';

const ALL = 'All crews';

interface Props {
  /** Absent for all crews. */
  crewIds: string[] | undefined;
  onChange(crewIds: string[] | undefined): void;
}

export function CrewPicker(props: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Chip
        label={props.crewIds ? format.count(props.crewIds.length, 'crew') : ALL}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title="Crews in this report"
          onClose={close}
          actions={<Button label="Done" onPress={close} />}
        >
          <CrewChoices {...props} />
        </Dialog>
      )}
    </>
  );
}

const loadActiveFirst = async (store: Store) =>
  (await store.listCrews()).sort(
    (a, b) => Number(a.archived) - Number(b.archived),
  );

function CrewChoices({ crewIds = [], onChange }: Props) {
  const { data: crews = [] } = useQuery(loadActiveFirst);

  function toggle(id: string, isChosen: boolean) {
    const chosen = isChosen
      ? [...crewIds, id]
      : crewIds.filter(other => other !== id);
    onChange(chosen.length > 0 ? chosen : undefined);
  }

  return (
    <Section>
      <Checkbox
        label={ALL}
        isChecked={crewIds.length === 0}
        onChange={() => onChange(undefined)}
      >
        <Row title={ALL} />
      </Checkbox>
      {crews.map(({ id, name, archived }) => {
        const detail = archived ? 'Archived' : undefined;
        return (
          <Checkbox
            key={id}
            label={name}
            hint={detail}
            isChecked={crewIds.includes(id)}
            onChange={isChosen => toggle(id, isChosen)}
          >
            <Row title={name} detail={detail} />
          </Checkbox>
        );
      })}
    </Section>
  );
}
