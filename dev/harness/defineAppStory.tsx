import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FakeApp, { startAppPhone, type FakeAppOptions } from './FakeApp';
import type { FakePhone } from './FakePhone';

function AppStory({ options }: { options: FakeAppOptions }): ReactElement | null {
  const [phone, setPhone] = useState<FakePhone | null>(null);

  useEffect(() => {
    const startup = startAppPhone(options);
    startup.then(setPhone);
    return () => {
      startup.then(startedPhone => startedPhone.close());
    };
  }, [options]);

  return (
    phone && (
      <View testID="story" style={styles.story}>
        <FakeApp phone={phone} options={options} />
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
