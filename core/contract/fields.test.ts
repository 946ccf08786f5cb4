import { expect, test } from "vitest"

import { date, email, instant, newPassword, oneTimeCode, text, timeZone } from "./fields"

const FIELDS = { date, email, instant, newPassword, oneTimeCode, name: text(5), timeZone }

test.each([
  ["email", " Hana@Example.COM\n", "hana@example.com"],
  ["email", "　ｈａｎａ＋１＠ｅｘａｍｐｌｅ．ｃｏｍ　", "hana+1@example.com"],
  // Japanese carriers gave out addresses like this one.
  ["email", "ha..na.@mobile.example.jp", "ha..na.@mobile.example.jp"],
  ["oneTimeCode", "０１２３４５", "012345"],
  ["oneTimeCode", " 012 345 ", "012345"],
  ["oneTimeCode", "012-345", "012345"],
  ["newPassword", "ｐａｓｓ　ｗｏｒｄ", "pass word"],
  ["name", "　Hương ".normalize("NFD"), "Hương"],
  ["name", "𠮷田", "𠮷田"],
  ["timeZone", "Asia/Saigon", "Asia/Saigon"],
  ["timeZone", "Asia/Ho_Chi_Minh", "Asia/Ho_Chi_Minh"],
  ["instant", "2027-03-01T09:00:00+09:00", "2027-03-01T00:00:00.000Z"],
])("%s reads %j as %j", (field, typed, clean) => {
  expect(FIELDS[field].parse(typed)).toBe(clean)
})

test.each([
  ["email", "hana", "is not an e-mail address"],
  ["email", "hana@example", "is not an e-mail address"],
  ["email", "hana@example.com, b@example.com", "is not an e-mail address"],
  ["email", "hana@example.com\r\nBcc: b@example.com", "is not an e-mail address"],
  ["email", `${"a".repeat(250)}@example.com`, "is too long"],
  ["oneTimeCode", "12345", "must be 6 digits"],
  ["newPassword", "1234567", "needs at least 8 characters"],
  ["name", " 　\n", "is required"],
  ["name", "123456", "is too long"],
  ["name", "a\0b", "cannot be stored"],
  ["name", "a\ud842", "cannot be stored"],
  ["timeZone", "Asia/Osaka", "is not a known time zone"],
  ["timeZone", "local", "is not a known time zone"],
  ["timeZone", "", "is not a known time zone"],
  ["timeZone", "Asia/Tokyo\0", "is not a known time zone"],
  ["date", "2027-02-29", "date"],
  ["date", "0000-01-01", "must fall between"],
  ["instant", "2027-03-01T09:00:00", "datetime"],
  ["instant", "tomorrow", "datetime"],
])("%s refuses %j: %s", (field, typed, message) => {
  expect(FIELDS[field].safeParse(typed).error?.issues[0].message).toContain(message)
})
