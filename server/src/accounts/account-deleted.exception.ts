import { ApiException } from '../errors/api.exception.js'

export class AccountDeletedException extends ApiException {
  constructor() {
    super(
      'account_deleted',
      'The sync account of this request has been deleted'
    )
  }
}
