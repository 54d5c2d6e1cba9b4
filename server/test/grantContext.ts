/** The GrantContext of a command that runs beside a createTicketingApi. */
export function createGrantContext({ database, ticketSigner, region, clock }) {
  return {
    database,
    ticketSigner,
    catalogue: region,
    now: clock.getCurrentTime(),
  };
}
