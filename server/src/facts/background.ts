import {
  photoKeyOf,
  type Circumstances,
  type Entry,
  type Instant,
  type Refusal,
  type Role,
  type SessionFact,
} from "@holdline/core";
import type { Sql } from "#db/database.ts";

/** What the database knows around a fact, apart from its session's log. */
export type Background = {
  /** These four describe what was stored under its id before, if anything. */
  priorDigest: string | null;
  priorEntry: Entry | null;
  priorRefusal: Refusal | null;
  heldSince: Instant | null;
  authorName: string | null;
  /** At the fact's own time, or the nearest that they had. Null if they never had one. */
  roleThen: Role | null;
  isMember: boolean;
  signedInOnDeviceAt: Instant | null;
  passwordCurrent: boolean | null;
  everLinked: boolean;
  /** Null while it is linked. */
  unlinkedAt: Instant | null;
  pairedSerial: string | null;
  photo: Circumstances["photo"];
  versionInForce: number | null;
};

export function backgroundOf(
  sql: Sql,
  fact: SessionFact,
  restaurantId: string,
): Promise<Background> {
  return sql.one(
    `select
       coalesce(logged.digest, refused.digest, held.digest) as prior_digest,
       logged.entry as prior_entry,
       refused.reason as prior_refusal,
       held.received_at as held_since,
       (select name from users where id = $3) as author_name,
       (select role from memberships where user_id = $3 and restaurant_id = $2
        order by case when ended_at is null or ended_at > $5 then id end, id desc
        limit 1) as role_then,
       exists (select from memberships
               where user_id = $3 and restaurant_id = $2 and ended_at is null) as is_member,
       device_users.signed_in_at as signed_in_on_device_at,
       device_users.password_current,
       link.id is not null as ever_linked,
       link.unlinked_at,
       -- A queue's order is surer than its clock.
       (select serial from pairings
        where device_id = $4 and coalesce(sequence < $6, paired_at <= $5)
        order by case when $6 is not null then sequence end desc nulls last,
          paired_at desc, received_at desc
        limit 1) as paired_serial,
       case
         when $7::text is null then 'unused'
         when exists (select from facts where photo_key = $7 and restaurant_id = $2) then 'used'
         when exists (select from photo_holders where key = $7 and holder_id in ($3, $4)) then 'unused'
         else 'missing'
       end as photo,
       (select version from setup_versions where restaurant_id = $2 and saved_at <= $5
        order by version desc limit 1) as version_in_force
     from (select) as one_row
     left join facts logged on logged.id = $1
     left join set_aside_facts refused on refused.id = $1 and refused.standing = 'refused'
     left join set_aside_facts held on held.id = $1 and held.standing = 'held'
     left join device_users on device_id = $4 and user_id = $3
     left join (select id, unlinked_at from device_links
                where restaurant_id = $2 and device_id = $4 order by id desc limit 1) link on true`,
    [fact.id, restaurantId, fact.authorId, fact.deviceId, fact.at, fact.sequence, photoKeyOf(fact)],
  );
}
