import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { permissionChanged } from '../store/reminders/notificationsSlice';
import { useForegroundEffect } from './useForegroundEffect';

export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  useForegroundEffect(() => {
    void notifications
      .getPermission()
      .then((permission) => dispatch(permissionChanged(permission)));
  });
}
