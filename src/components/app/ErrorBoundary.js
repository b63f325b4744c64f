import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../controls/ActionButton';
import BrandedScreen from '../layout/BrandedScreen';
import Caption from '../text/Caption';

function CrashMessage({ onRetry }) {
  const { t } = useTranslation();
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
