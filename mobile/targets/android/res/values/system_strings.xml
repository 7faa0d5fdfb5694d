<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_add_item">Add to list</string>
  <string name="shortcut_tasks">Tasks</string>
  <string name="shortcut_add_expense">Add expense</string>
  <string name="shortcut_loyalty_cards">Loyalty cards</string>
</resources>
