CREATE INDEX "attachments_by_uploader" ON "attachments" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "reactions_by_user" ON "reactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "votes_by_user" ON "votes" USING btree ("user_id");