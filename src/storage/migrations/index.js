import { settingsAndAccount } from './001_settings_and_account';
import { conversations } from './002_conversations';
import { purchases } from './003_purchases';

/** Append only: `PRAGMA user_version` counts how many of these a phone has applied. */
export const MIGRATIONS = [settingsAndAccount, conversations, purchases];
