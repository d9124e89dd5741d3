import type { ReactElement } from 'react'
import { Button, type ButtonProps } from '@/components/Button'
import { useSystemRequest } from './useSystemRequest'

interface SystemRequestButtonProps extends Omit<ButtonProps, 'onPress'> {
  onRequest: () => Promise<unknown>
}

export function SystemRequestButton({
  onRequest,
  ...buttonProps
}: SystemRequestButtonProps): ReactElement {
  const { isPending, sendRequest, failureDialog } = useSystemRequest(onRequest)

  return (
    <>
      <Button {...buttonProps} isLoading={isPending} onPress={sendRequest} />
      {failureDialog}
    </>
  )
}
