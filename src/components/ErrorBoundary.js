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

/** Keeps a fault in one tool from taking down the rest. React offers this only to classes. */
export class ErrorBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render() {
    return this.state.hasCrashed ? <Crashed onRetry={() => this.setState({hasCrashed: false})} /> : this.props.children;
  }
}
