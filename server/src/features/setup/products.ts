import type { CorrectiveRule, Product } from "@holdline/core";
import type { Sql } from "#db/database.ts";

export async function saveProduct(sql: Sql, restaurantId: string, product: Product): Promise<void> {
  await sql.run(
    `insert into products (restaurant_id, id, catalog_sku, recognition_label,
       name, min_f, max_f, corrective_rule_id, active)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     on conflict (id) do update
     set name = $5, min_f = $6, max_f = $7, corrective_rule_id = $8, active = $9`,
    [
      restaurantId,
      product.id,
      product.catalogSku,
      product.recognitionLabel,
      product.name,
      product.minF,
      product.maxF,
      product.correctiveRuleId,
      product.active,
    ],
  );
}

export async function updateRule(
  sql: Sql,
  id: string,
  { reheatToF, reTempWithinMin }: Partial<CorrectiveRule>,
): Promise<void> {
  await sql.run(
    `update corrective_rules
     set reheat_to_f = case when allow_reheat then coalesce($2, reheat_to_f) end,
       re_temp_within_min = coalesce($3, re_temp_within_min)
     where id = $1`,
    [id, reheatToF, reTempWithinMin],
  );
}
