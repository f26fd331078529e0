import { SECOND } from '@tender/models';
import Toast from 'react-native-toast-message';

export function toastSuccess(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: 3 * SECOND });
}

export function toastProblem(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: 6 * SECOND });
}

export function toastNews(message: string): void {
  Toast.show({ type: 'info', text1: message, visibilityTime: 6 * SECOND });
}
