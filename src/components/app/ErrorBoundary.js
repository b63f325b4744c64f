import { Component } from 'react';
import { BrandedScreen } from '../scaffold';
import { ActionButton, Caption, useI18n } from '../ui';

function CrashMessage({ onRetry }) {
  const { t } = useI18n();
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
