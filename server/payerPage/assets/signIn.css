.support,
.business {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  text-align: center;
}
.support {
  margin: -12px 0 -8px;
}
.agreement {
  margin-bottom: -8px;
  padding: 0 8px;
  text-align: center;
}
.business {
  gap: 2px 12px;
  padding: 0;
  font-size: 0.75rem;
  list-style: none;
}
.points {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
