import { cx } from "class-variance-authority"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { IconButton } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { formatDate } from "@/lib/dates"
import { formatCount } from "@/lib/text"
import { containsDate, type DateRange, listWeeks } from "./event-calendar"

const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"]
const MAX_DAY_FONT_SCALE = 1.3

type DayProps = {
  date: string
  eventCount: number
  isHighlighted: boolean
  isToday: boolean
  onPress: () => void
}

function Day({ date, eventCount, isHighlighted, isToday, onPress }: DayProps): ReactNode {
  const baseTone = isToday ? "primary" : "default"
  const baseBackground = isToday ? "bg-primary-surface" : "bg-background"
  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(date, "long")}, ${formatCount(eventCount, "event")}`}
      accessibilityState={{ selected: isHighlighted }}
      onPress={onPress}
      className="h-11 flex-1 items-center active:opacity-60"
    >
      <View
        className={cx(
          "h-[37px] w-[37px] items-center justify-center rounded-full",
          isHighlighted ? "bg-primary" : baseBackground,
        )}
      >
        <Text
          tone={isHighlighted ? "onPrimary" : baseTone}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {formatDate(date, "day")}
        </Text>
      </View>
      {eventCount > 0 && (
        <View
          className={cx(
            "-mt-2 h-[5px] w-[5px] rounded-full",
            isHighlighted ? "bg-primary-foreground" : "bg-primary",
          )}
        />
      )}
    </Pressable>
  )
}

type MonthCalendarProps = {
  month: DateRange
  today: string
  selectedDate: string | undefined
  eventDates: DateRange[]
  onSelectDate: (date: string) => void
  onChangeMonth: (monthOffset: number) => void
}

export function MonthCalendar({
  month,
  today,
  selectedDate,
  eventDates,
  onSelectDate,
  onChangeMonth,
}: MonthCalendarProps): ReactNode {
  return (
    <View>
      <View className="-mr-3 flex-row items-center">
        <Text role="heading" variant="heading" className="flex-1">
          {formatDate(month.from, "monthYear")}
        </Text>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => onChangeMonth(-1)} />
        <IconButton icon="chevron-forward" label="Next month" onPress={() => onChangeMonth(1)} />
      </View>
      <View aria-hidden className="flex-row py-2">
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
            className="flex-1 text-center"
          >
            {weekday[0]}
          </Text>
        ))}
      </View>
      {listWeeks(month).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) =>
            containsDate(month, date) ? (
              <Day
                key={date}
                date={date}
                eventCount={eventDates.filter((range) => containsDate(range, date)).length}
                isHighlighted={date === (selectedDate ?? today)}
                isToday={date === today}
                onPress={() => onSelectDate(date)}
              />
            ) : (
              <View key={date} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  )
}
