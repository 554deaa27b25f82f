/** Access to the permission that lets a notification fire at its exact trigger time. */
export interface ExactAlarmService {
  /** Returns false while the system may deliver scheduled notifications late. */
  canScheduleExactAlarms(): boolean;
  /** Resolves once the system settings screen is launched, not when the user returns from it. */
  openExactAlarmSettings(): Promise<void>;
}
