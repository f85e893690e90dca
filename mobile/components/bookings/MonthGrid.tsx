import { monthAround, type DayMark } from '@dancecard/domain/bookingCalendar';
import { addDays, formatDate } from '@dancecard/domain/time';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { Icon, IconButton, SectionTitle, Text, Touchable, type IconName } from '@/components/ui';
import { colors, type Tone } from '@/constants/theme';

/** Each has a shape as well as a colour. */
const DAY_MARKS: Record<DayMark, { label: string; icon: IconName; tone: Tone }> = {
  booked: { label: 'Booked', icon: 'disc', tone: 'success' },
  held: { label: 'Held', icon: 'time-outline', tone: 'warning' },
  blocked: { label: 'Blocked', icon: 'ban', tone: 'neutral' },
};

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const theme = { calendarBackground: colors.surface, weekVerticalMargin: 2 };

interface Props {
  selected: string;
  today: string;
  marks: Record<string, DayMark[]>;
  onSelect(date: string): void;
}

const GridContext = createContext<Props | null>(null);

function Day({ date }: { date?: DateData }) {
  const grid = use(GridContext);
  if (!grid || !date) return null;
  const day = date.dateString;
  const marks = (grid.marks[day] ?? []).map((mark) => DAY_MARKS[mark]);
  const isSelected = day === grid.selected;
  const tint = marks[0] ? colors[marks[0].tone].tint : colors.surface;
  const resting = marks[0]?.tone ?? (day < grid.today ? 'muted' : 'ink');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDate(day, 'long'), ...marks.map(({ label }) => label)].join(', ')}
      onPress={() => grid.onSelect(day)}
      className={`min-h-12 w-11 max-w-full items-center justify-center rounded-xl ${day === grid.today ? 'border border-ink' : ''}`}
      style={{ backgroundColor: isSelected ? colors.ink : tint }}
    >
      <Text
        weight={marks[0] || isSelected ? 'medium' : 'regular'}
        tone={isSelected ? 'inverse' : resting}
        maxFontSizeMultiplier={1.3}
      >
        {date.day}
      </Text>
      <View className="absolute bottom-[3px] flex-row gap-px">
        {marks.map(({ icon, tone }) => (
          <Icon key={icon} name={icon} size={11} tone={isSelected ? 'inverse' : tone} />
        ))}
      </View>
    </Touchable>
  );
}

function Weekdays() {
  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAYS.map((name) => (
        <Text key={name} variant="caption" tone="muted" maxFontSizeMultiplier={1.3} className="flex-1 text-center">
          {name}
        </Text>
      ))}
    </View>
  );
}

export function MonthGrid(grid: Props): ReactNode {
  const { from, to } = monthAround(grid.selected);
  const openMonthOf = (date: string) => grid.onSelect(monthAround(date).from);
  return (
    <View className="gap-2">
      <SectionTitle
        title={formatDate(from, 'monthAndYear')}
        action={
          <View className="flex-row gap-2">
            <IconButton
              variant="quiet"
              icon="chevron-back"
              label="Previous month"
              onPress={() => openMonthOf(addDays(from, -1))}
            />
            <IconButton
              variant="quiet"
              icon="chevron-forward"
              label="Next month"
              onPress={() => openMonthOf(addDays(to, 1))}
            />
          </View>
        }
      />
      <View role="radiogroup" aria-label="Dates" className="-mx-6 min-[360px]:-mx-4">
        <GridContext value={grid}>
          <Calendar key={from} current={from} hideExtraDays theme={theme} customHeader={Weekdays} dayComponent={Day} />
        </GridContext>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-5 border-b border-hairline pb-4">
        {Object.values(DAY_MARKS).map(({ label, icon, tone }) => (
          <View key={label} className="flex-row items-center gap-1">
            <Icon name={icon} size={13} tone={tone} />
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
