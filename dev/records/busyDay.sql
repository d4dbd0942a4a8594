-- Works through every session of the date $1, in every restaurant, as crew and a manager would
-- have. Of each hundred readings, two are manual, and three are out of range and thrown away.
-- With $2, the manager has approved and signed off the day.
with run as (
  update sessions
  set started_at = due_at,
    submitted_at = due_at + interval '10 minutes',
    synced_at = due_at + interval '10 minutes',
    submitted_by = crew.name,
    items_done = jsonb_array_length(area -> 'productIds'),
    items_total = jsonb_array_length(area -> 'productIds'),
    signed_off_at = case when $2 then due_at + interval '30 minutes' end,
    signed_off_by = case when $2 then manager.name end
  from jsonb_to_recordset($3) as place (setup jsonb, crew jsonb, manager jsonb),
    jsonb_to_record(place.crew) as crew (id uuid, name text),
    jsonb_to_record(place.manager) as manager (id uuid, name text),
    jsonb_array_elements(setup -> 'areas') as area
  where restaurant_id = (setup ->> 'restaurantId')::uuid and date = $1
    and area_id = (area ->> 'id')::uuid
  returning sessions.id as session_id, restaurant_id, area_id, due_at, deadline, area, setup,
    manager.id as manager_id,
    jsonb_build_object('authorId', crew.id, 'authorName', crew.name) as by_crew,
    jsonb_build_object('authorId', manager.id, 'authorName', manager.name) as by_manager
),
reading as materialized (
  select session_id, by_crew, by_manager, gen_random_uuid() as id, 30 * turn as after_seconds,
    luck < 2 as manual, luck > 96 as failed, luck % 5 as spread, product,
    case when luck > 96 then jsonb_path_query_first(
      setup, '$.rules[*] ? (@.id == $correctiveRuleId)', product) end as rule
  from run,
    jsonb_path_query(setup, '$.products[*] ? (@.id == $productIds[*])', area)
      with ordinality as products (product, turn),
    abs(hashtext(concat(due_at, product ->> 'name')) % 100) as luck
),
deed (id, kind, session_id, after_seconds, details) as (
  select id, 'reading', session_id, after_seconds, by_crew || jsonb_build_object(
    'productId', product -> 'id', 'productName', product -> 'name',
    'tempF', coalesce(
      (product ->> 'minF')::numeric + case when failed then -12 else 12 end + spread,
      (product ->> 'maxF')::numeric + case when failed then 8 else -2 end - spread),
    'limits', jsonb_build_object('minF', product -> 'minF', 'maxF', product -> 'maxF'),
    'inRange', not failed, 'rule', rule,
    'source', case when manual then 'manual' else 'probe' end,
    'manualReason', case when manual then 'battery_dead' end,
    'probeSerial', case when not manual then 'TEST-0001' end,
    'photoKey', case when not manual then encode(sha256(uuid_send(id)), 'hex') end,
    'photoAt', null, 'manualNote', null, 'parentReadingId', null, 'correctsId', null,
    'refusal', null, 'failsLimitsInForce', false)
  from reading
  union all
  select gen_random_uuid(), 'discard', session_id, after_seconds + 20,
    by_crew || jsonb_build_object('readingId', id, 'photoKey', null)
  from reading where failed
  union all
  select gen_random_uuid(), 'approval', session_id, 1500,
    by_manager || jsonb_build_object('readingId', id)
  from reading where manual and $2
  union all
  select gen_random_uuid(), 'start', session_id, 0, by_crew from run
  union all
  select gen_random_uuid(), 'submit', session_id, 600, by_crew || '{"knownIds": null}' from run
  union all
  select gen_random_uuid(), 'sign_off', session_id, 1800, by_manager from run where $2
),
placed as (
  select deed.*, restaurant_id, area_id, setup_version, at,
    last_position + row_number() over (partition by restaurant_id order by at) as position
  from deed
    join (select session_id, restaurant_id, area_id, due_at from run) as slot using (session_id)
    join restaurants on restaurants.id = restaurant_id,
    lateral (select due_at + after_seconds * interval '1 second' as at) as moment
),
logged as (
  insert into facts (id, restaurant_id, position, kind, area_id, date, session_id, reading_id,
    photo_key, counted_at, digest, entry)
  select id, restaurant_id, position, kind, area_id, $1, session_id,
    (details ->> 'readingId')::uuid, details ->> 'photoKey', at, md5(id::text),
    details || jsonb_build_object(
      'id', id, 'kind', kind, 'restaurantId', restaurant_id, 'areaId', area_id, 'date', $1,
      'sessionId', session_id, 'setupVersion', setup_version, 'at', instant, 'receivedAt', instant,
      'timeUnverified', false, 'deviceId', null, 'sequence', null, 'clock', null)
    || case details ->> 'source' when 'probe' then jsonb_build_object('photoAt', instant)
      else '{}' end
  from placed, to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as instant
  -- In order of time, so that one restaurant's rows lie scattered among the others', as in life.
  order by at, id
),
counted as (
  update restaurants set last_position = latest
  from (select restaurant_id, max(position) as latest from placed group by 1) as ends
  where id = restaurant_id
),
corrected as (
  insert into corrections (reading_id, restaurant_id, deadline, settled)
  select id, restaurant_id, at + interval '2 hours', true from placed
  where details @> '{"inRange": false}'
),
unapproved as (
  insert into awaiting_approval
  select id, restaurant_id from placed where details @> '{"source": "manual"}' and not $2
),
uploaded as (
  insert into photo_holders (key, holder_id)
  select details ->> 'photoKey', (details ->> 'authorId')::uuid from placed
  where details @> '{"source": "probe"}'
),
reminder as (
  insert into alerts (id, restaurant_ids, at, session_ids, recipient_ids, content)
  select gen_random_uuid(), array[restaurant_id], due_at, array_agg(session_id), array[manager_id],
    json_build_object(
      'kind', 'reminder', 'restaurantId', restaurant_id,
      'restaurantName', min(setup ->> 'name'), 'timezone', min(setup ->> 'timezone'),
      'sessions', json_agg(json_build_object('id', session_id, 'areaName', area -> 'name',
        'date', $1, 'dueAt', due_at, 'deadline', deadline)))
  from run group by restaurant_id, manager_id, due_at
  returning id, at, recipient_ids
)
insert into inbox (recipient_id, at, alert_id, read)
select recipient_ids[1], at, id, $2 from reminder
