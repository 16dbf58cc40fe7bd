import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {MessageScreen} from './MessageScreen.js';

function Crashed({onRetry}) {
  const {t} = useTranslation();
  return (
    <MessageScreen
      icon="wrench-outline"
      title={t('crash.title')}
      text={t('crash.text')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

/**
 * Keeps a fault in one tool from taking down the rest. React offers this only to classes.
 * `unseen` is for background work, which has no screen to put a message on.
 */
export class ErrorBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  componentDidCatch(error) {
    this.props.onCrash?.(error);
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return !this.props.unseen && <Crashed onRetry={() => this.setState({hasCrashed: false})} />;
  }
}
