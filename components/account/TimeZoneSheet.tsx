import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useTimeZones } from '@/hooks/useBusiness';
import type { Timezone } from '@/types/api';
import { playSelectionHaptic, showErrorToast } from '@/utils/feedback';
import { joinDetails } from '@/utils/text';
import { findSupportedKey, findTimeZone, searchTimeZones } from '@/utils/timeZones';

// Holds the sheet at full height, so that the search field does not move as results change.
const RESULTS_HEIGHT_RATIO = 0.8;

interface TimeZoneSheetProps {
  value: string;
  onChange: (key: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet(props: TimeZoneSheetProps) {
  return (
    <Sheet title="Time zone" onClose={props.onClose}>
      <TimeZoneSearch {...props} />
    </Sheet>
  );
}

function TimeZoneSearch({ value, onChange, onClose }: TimeZoneSheetProps) {
  const timeZonesQuery = useTimeZones();
  const [searchText, setSearchText] = useState('');
  const minHeight = useWindowDimensions().height * RESULTS_HEIGHT_RATIO;
  const timeZones = timeZonesQuery.data ?? [];
  const selectedTimeZone = findTimeZone(timeZones, value);
  const results = searchTimeZones(timeZones, searchText, value);

  function selectTimeZone(timeZone: Timezone) {
    const key = findSupportedKey(timeZone);
    if (!key) return showErrorToast("This phone doesn't know that time zone. Pick a nearby city.");

    playSelectionHaptic();
    onClose();
    if (timeZone !== selectedTimeZone) onChange(key);
  }

  return (
    <>
      <SearchField
        placeholder="Search by city or country"
        value={searchText}
        onChangeText={setSearchText}
      />
      <View role="radiogroup" style={{ minHeight }}>
        {!timeZonesQuery.data && <QueryFallback query={timeZonesQuery} />}
        {timeZonesQuery.data && results.length === 0 && (
          <EmptyState
            icon="earth-outline"
            title="No match"
            message="Try your country, or the nearest big city."
          />
        )}
        {results.map((timeZone) => (
          <AppPressable
            key={timeZone.key}
            role="radio"
            aria-checked={timeZone === selectedTimeZone}
            onPress={() => selectTimeZone(timeZone)}
          >
            <ListRow
              title={timeZone.city}
              subtitle={joinDetails(timeZone.name, timeZone.country)}
              trailing={
                timeZone === selectedTimeZone && (
                  <Icon name="checkmark-circle" size={24} color="primary" />
                )
              }
            />
          </AppPressable>
        ))}
      </View>
    </>
  );
}
