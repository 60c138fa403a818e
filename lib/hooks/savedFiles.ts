// Lists, shares, mails and deletes exported files.

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import type { SavedFile } from '../device/types'
import { useDevice } from '../services'

const SAVED_FILES_KEY = ['savedFiles']

/** Returns the files, newest first. The directory is read each time a screen starts to show it. */
export function useSavedFiles() {
  const { files } = useDevice()
  return useQuery({
    queryKey: SAVED_FILES_KEY,
    queryFn: async () =>
      [...(await files.listExports())].sort((a, b) => b.modifiedAt - a.modifiedAt),
    gcTime: 0,
    refetchOnMount: 'always',
  })
}

export function useDeleteSavedFile() {
  const { files } = useDevice()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (file: SavedFile) => files.deleteExport(file),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_FILES_KEY }),
  })
}

export function useShareFile() {
  const { sharing } = useDevice()
  return useMutation({ mutationFn: (file: SavedFile) => sharing.shareFile(file) })
}

export function useMailFiles() {
  const { sharing } = useDevice()
  return useMutation({
    mutationFn: async (mail: Parameters<typeof sharing.composeMail>[0]) => {
      if (!(await sharing.canSendMail())) return 'noMailApp'
      await sharing.composeMail(mail)
      return 'composed'
    },
  })
}
