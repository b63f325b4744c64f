<!doctype html>
<title>Chalkbook Help</title>
