import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FakeApp, { startAppPhone, type FakeAppOptions } from './FakeApp';
import type { FakePhone } from './FakePhone';

function AppStory({ options }: { options: FakeAppOptions }): ReactElement | null {
  const [phone, setPhone] = useState<FakePhone | null>(null);
  const [isOverlayMounted, setIsOverlayMounted] = useState(false);

  useEffect(() => {
    const startup = startAppPhone(options);
    startup.then(setPhone);
    return () => {
      startup.then(startedPhone => startedPhone.close());
    };
  }, [options]);

  // A bottom sheet that opens before its provider is measured gets a NaN height and cannot scroll.
  useEffect(() => {
    if (phone) {
      requestAnimationFrame(() => requestAnimationFrame(() => setIsOverlayMounted(true)));
    }
  }, [phone]);

  const overlay = isOverlayMounted ? options.overlay : null;
  return (
    phone && (
      <View testID="story" style={styles.story}>
        <FakeApp phone={phone} options={{ ...options, overlay }} />
      </View>
    )
  );
}

/** A story of the real screens on in-memory services, so that every control in it works. */
export function defineAppStory(options: FakeAppOptions): { render: () => ReactElement } {
  return { render: () => <AppStory options={options} /> };
}

const styles = StyleSheet.create({
  story: { flex: 1 },
});
