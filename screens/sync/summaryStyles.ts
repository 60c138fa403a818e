// The colour and icon of each sync state.

import type { IconName } from '../../components/Icon'
import type { SyncSummary } from '../../lib/sync/syncSummary'
import type { StatusTone } from '../../lib/theme/tokens'

export const SUMMARY_STYLES: Record<SyncSummary, { tone: StatusTone; icon: IconName }> = {
  synced: { tone: 'success', icon: 'cloud-check-outline' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  offline: { tone: 'neutral', icon: 'cloud-off-outline' },
  syncing: { tone: 'neutral', icon: 'cloud-download-outline' },
  needsAttention: { tone: 'error', icon: 'alert-circle-outline' },
  updateRequired: { tone: 'warning', icon: 'cellphone-arrow-down' },
}
