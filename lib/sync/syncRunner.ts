// One run of sync: short steps in order of priority, so that a sale never waits for long work.

import { isHistoryCompleteKey, storeKey } from '../database/tables'
import type { SyncContext } from './context'
import { downloadPages, listUnfinishedEntities } from './download'
import { Puller, type PullMode } from './pull'
import { LanePusher } from './push'
import { downloadKey, isCatalogReadyKey, lastSyncedAtKey } from './syncState'

export class SyncRunner {
  private readonly normalLane: LanePusher
  private readonly bulkLane: LanePusher
  private readonly puller: Puller
  private requestedPull: PullMode | null = null
  private isPulling = false
  /** False until a pull has finished, and again after a run has failed. */
  private isUpToDate = false

  /** `onPulled` is called whenever the server has answered a pull. */
  constructor(
    private readonly context: SyncContext,
    private readonly onPulled: () => void,
  ) {
    this.normalLane = new LanePusher(context, 'normal')
    this.bulkLane = new LanePusher(context, 'bulk')
    this.puller = new Puller(context)
  }

  get hasRequest(): boolean {
    return this.requestedPull !== null
  }

  /** The run in progress serves the request, or else the next one does. */
  requestSync(mode: PullMode): void {
    if (this.requestedPull !== 'full') this.requestedPull = mode
  }

  /** Resolves when no work is left. Rejects with the error that ended the run. */
  async runToCompletion(): Promise<void> {
    try {
      while (await this.runStep()) continue
    } catch (error) {
      this.isPulling = false
      this.isUpToDate = false
      throw error
    }
  }

  /** Returns false if no work was left. */
  private async runStep(): Promise<boolean> {
    const pullMode = this.isPulling ? null : this.requestedPull
    if (pullMode) {
      this.requestedPull = null
      this.normalLane.startPass()
      this.bulkLane.startPass()
    }
    while (await this.normalLane.pushBatch()) continue

    if (pullMode) {
      await this.puller.startPull(this.isUpToDate ? pullMode : 'full')
      this.isPulling = true
    }
    if (this.isPulling) {
      await this.pullPages()
      return true
    }
    const hasPushed = await this.bulkLane.pushBatch()
    const hasDownloaded = await downloadPages(this.context)
    if (hasDownloaded) await this.commitMilestones()
    return hasPushed || hasDownloaded || this.hasRequest
  }

  private async pullPages(): Promise<void> {
    await this.puller.pullPages()
    this.onPulled()
    if (this.puller.isFinished) {
      this.isPulling = false
      this.isUpToDate = true
    }
    await this.commitMilestones()
  }

  private commitMilestones(): Promise<void> {
    return this.context.database.commit(async (transaction) => {
      if (!this.puller.isCatalogFinished || !(await transaction.get(storeKey))) return
      transaction.set(isCatalogReadyKey, true)
      const download = await transaction.get(downloadKey)
      if (!this.puller.isFinished || listUnfinishedEntities(download).length > 0) return
      transaction.set(isHistoryCompleteKey, true)
      transaction.set(lastSyncedAtKey, this.context.getNow())
    })
  }
}
