import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { WEEKDAYS } from '../../../shared/domain/dates';
import { CSV_FORMATS } from '../../../shared/domain/settings';
import { CardBody } from '../../../shared/ui/components/Card';
import {
  Choice,
  FieldFrame,
  FieldPair,
  FigureField,
  TextField,
} from '../../../shared/ui/components/form';
import { Row } from '../../../shared/ui/components/Row';
import {
  PageHeader,
  Screen,
  ScreenScroll,
} from '../../../shared/ui/components/screen';
import { Section } from '../../../shared/ui/components/Section';
import { useAppNavigation } from '../../../shared/ui/hooks/useAppNavigation';
import { BackupSection } from '../../backup';
import { useSettingsScreen } from '../hooks/useSettingsScreen';

const CSV_CHOICES = {
  comma: {
    label: 'Comma',
    hint: 'Amounts are written like 1240.50',
  },
  semicolon: {
    label: 'Semicolon',
    hint: 'Amounts are written like 1240,50',
  },
};

const WEEKDAY_NAMES = [
  'Sun',
  'Mon',
  'Tue',
  'Wed',
  'Thu',
  'Fri',
  'Sat',
] as const;

export function SettingsScreen() {
  const vm = useSettingsScreen();
  const { navigate } = useAppNavigation();
  const { settings, change } = vm;

  return (
    <Screen header={<PageHeader title="Settings" />}>
      <ScreenScroll>
        <BackupSection />

        <Section title="For new crews">
          <CardBody>
            <FieldPair>
              <TextField
                label="Currency symbol"
                autoCapitalize="none"
                autoCorrect={false}
                {...vm.currency}
              />
              <FigureField label="Shift length" suffix="h" {...vm.shiftHours} />
            </FieldPair>
          </CardBody>
        </Section>

        <Section title="Reports">
          <CardBody>
            <FieldFrame
              label="CSV format"
              hint={CSV_CHOICES[settings.csvFormat].hint}
            >
              <Choice
                label="CSV format"
                options={CSV_FORMATS}
                labelOf={option => CSV_CHOICES[option].label}
                value={settings.csvFormat}
                onChange={csvFormat => change({ csvFormat })}
              />
            </FieldFrame>
          </CardBody>
          <CardBody>
            <FieldFrame label="Week starts on">
              <Choice
                label="Week starts on"
                options={WEEKDAYS}
                labelOf={day => WEEKDAY_NAMES[day]}
                value={settings.weekStartsOn}
                onChange={weekStartsOn => change({ weekStartsOn })}
              />
            </FieldFrame>
          </CardBody>
        </Section>

        <Section>
          <Row
            icon={Archive}
            title="Archived crews"
            hasChevron
            onPress={() => navigate('ArchivedCrews')}
          />
          <Row
            icon={Info}
            title="About"
            hasChevron
            onPress={() => navigate('About')}
          />
          <Row
            icon={Trash}
            title="Delete all data"
            colour="loss"
            onPress={vm.deleteAll}
          />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
