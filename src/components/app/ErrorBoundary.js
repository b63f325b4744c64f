import { Component } from 'react';
import ActionButton from '../controls/ActionButton';
import useDisplay from '../hooks/useDisplay';
import BrandedScreen from '../layout/BrandedScreen';
import Caption from '../text/Caption';

function CrashMessage({ onRetry }) {
  const { t } = useDisplay();
  return (
    <BrandedScreen title={t('crash.title')}>
      <Caption variant="bodyLarge">{t('crash.message')}</Caption>
      <ActionButton label={t('crash.goHome')} onPress={onRetry} />
    </BrandedScreen>
  );
}

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
  }
}
