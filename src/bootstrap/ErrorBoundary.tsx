import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../components/feedback/EmptyState';
import { ScrollPage } from '../components/layout/ScrollPage';
import { createThemedStyles } from '../styles/theme';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
  onRestart: () => void;
}

/** Replaces a tree that failed to render with a screen that mounts it again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  private restartApp = () => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? <CrashScreen onRestart={this.restartApp} /> : this.props.children;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollPage>
        <EmptyState
          icon="construct-outline"
          title={t('errors.crash.title')}
          message={t('errors.crash.message')}
          action={{ label: t('errors.crash.restart'), onPress: onRestart }}
        />
      </ScrollPage>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
