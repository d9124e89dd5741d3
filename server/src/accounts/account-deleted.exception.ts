import { ApiException } from '../errors/api.exception.js'

export class AccountDeletedException extends ApiException {
  constructor() {
    super('account_deleted', 'The sync account was deleted during the request')
  }
}
