import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useStyles } from '../../../../theme';
import { createStyles } from './MessagePage.styles';

interface MessagePageProps {
  children?: ReactNode;
  actions?: ReactNode;
}

/** A page without a header, which also works outside a navigator. */
export function MessagePage({
  children,
  actions,
}: MessagePageProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        {children}
        <View style={styles.actions}>{actions}</View>
      </ScrollView>
    </SafeAreaView>
  );
}
