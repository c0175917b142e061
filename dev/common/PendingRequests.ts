type Callbacks<Result> = {
  resolve: (result: Result) => void
  reject: (error: Error) => void
}

/** Matches replies to requests by id. */
export class PendingRequests<Result> {
  private readonly callbacksById = new Map<number, Callbacks<Result>>()
  private nextRequestId = 1
  private closeError: Error | null = null

  start(sendRequest: (requestId: number) => void): Promise<Result> {
    if (this.closeError) return Promise.reject(this.closeError)
    const requestId = this.nextRequestId++
    return new Promise((resolve, reject) => {
      this.callbacksById.set(requestId, { resolve, reject })
      sendRequest(requestId)
    })
  }

  resolve(requestId: number, result: Result): void {
    this.callbacksById.get(requestId)?.resolve(result)
    this.callbacksById.delete(requestId)
  }

  reject(requestId: number, error: Error): void {
    this.callbacksById.get(requestId)?.reject(error)
    this.callbacksById.delete(requestId)
  }

  /** Rejects every pending and later request with `error`. */
  close(error: Error): void {
    this.closeError = error
    for (const requestId of this.callbacksById.keys()) {
      this.reject(requestId, error)
    }
  }
}
