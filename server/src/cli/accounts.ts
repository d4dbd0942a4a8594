import { emailSchema, toInstant, type User } from "@holdline/core";
import { pino } from "pino";
import { openDatabase, type Sql } from "#db/database.ts";
import { findCredentials, getUser, membershipsOf, updateUser } from "#features/accounts/queries.ts";
import { issueResetCode, RESET_CODE_LIFE_HOURS } from "#features/accounts/resets.ts";
import { databaseSettings, readSettings } from "#settings.ts";

async function withAccount(
  typedEmail: string,
  work: (sql: Sql, user: User) => Promise<void>,
): Promise<void> {
  const db = openDatabase(readSettings(databaseSettings).DATABASE_URL, pino(process.stderr));
  try {
    const email = emailSchema.safeParse(typedEmail).data;
    const account = email && (await findCredentials(db, email));
    if (!account) throw new Error(`Nobody has signed up as ${typedEmail}.`);
    await work(db, await getUser(db, account.userId));
  } finally {
    await db.close();
  }
}

export function printResetCode(email: string): Promise<void> {
  return withAccount(email, async (sql, { id, name }) => {
    const code = await issueResetCode(sql, id, toInstant(Date.now()));
    console.log(`${name} can use this code once, within ${RESET_CODE_LIFE_HOURS} hours: ${code}`);
  });
}

export function setSupportStaff(email: string, supportStaff: boolean): Promise<void> {
  return withAccount(email, async (sql, { id, name }) => {
    // The app shows staff nothing but the inbox, which would shut them out of their restaurant.
    if (supportStaff && (await membershipsOf(sql, id)).length > 0)
      throw new Error(
        `${name} belongs to a restaurant. Support staff need an account of their own.`,
      );
    await updateUser(sql, id, { supportStaff });
    console.log(`${name} is ${supportStaff ? "now" : "no longer"} support staff.`);
  });
}
