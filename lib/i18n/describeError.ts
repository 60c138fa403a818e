// Turns errors into the user's words.

import type { TFunction } from 'i18next'
import { ZodError } from 'zod'
import { NewerStorageFormatError, StorageWriteError } from '../database/database'
import { RuleError } from '../domain/ruleError'
import { BackendError } from '../firebase/backendError'
import { validation } from './en/validation'

function isValidationKey(message: string): message is keyof typeof validation {
  return message in validation
}

/** `message` is the message of a zod issue, which the domain schemas set to a translation key. */
export function describeValidationIssue(t: TFunction, message = ''): string {
  return t(`validation.${isValidationKey(message) ? message : 'invalid'}`)
}

export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof RuleError) return t(`errors.rule.${error.code}`)
  if (error instanceof BackendError) return t(`errors.backend.${error.code}`)
  if (error instanceof ZodError) return describeValidationIssue(t, error.issues[0]?.message)
  if (error instanceof StorageWriteError) return t('errors.storageWrite')
  if (error instanceof NewerStorageFormatError) return t('errors.newerFormat')
  return t('errors.unexpected')
}
